package main

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"uptower/internal/database"
	"uptower/internal/devdatabase"
	"uptower/migrations"
)

func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL := devdatabase.GetURL()
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if err := createMissingDatabase(ctx, config.ConnConfig.Database); err != nil {
		return nil, err
	}
	if err := migrations.Apply(databaseURL); err != nil {
		return nil, err
	}
	return database.Open(ctx, databaseURL)
}

func createMissingDatabase(ctx context.Context, databaseName string) (err error) {
	connection, err := devdatabase.ConnectToServer(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, connection.Close(ctx)) }()
	if exists, err := devdatabase.HasDatabase(ctx, connection, databaseName); err != nil || exists {
		return err
	}
	statement := "CREATE DATABASE " + pgx.Identifier{databaseName}.Sanitize() + " ENCODING 'UTF8' TEMPLATE template0"
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("create database %s: %w", databaseName, err)
	}
	return nil
}
