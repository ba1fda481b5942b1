#!/usr/bin/env bash
# Runs each fuzz test for the given time, because go test fuzzes only one at once.
set -euo pipefail
cd "$(dirname "$0")"

grep -Ero --include='*_test.go' '^func Fuzz[[:alnum:]]+' . | while IFS=': ' read -r file_path _ test_name; do
  echo "==> $test_name"
  go test "$(dirname "$file_path")" -run '^$' -fuzz "^$test_name\$" -fuzztime "${1:-30s}"
done
