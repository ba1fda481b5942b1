// Package systemtest holds the tests that span every feature: access control and malformed input
// for each operation of openapi.yaml, connection handling, replicas, and backup and restore.
package systemtest
