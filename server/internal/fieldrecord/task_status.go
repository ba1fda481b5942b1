package fieldrecord

// UnfinishedTaskSQL is a condition on tasks. It lists the statuses, because an index cannot serve NOT IN.
const UnfinishedTaskSQL = `status IN ('new', 'assigned', 'accepted', 'in_progress', 'paused', 'declined')`
