package migrations

var NewMigrator = newMigrator
