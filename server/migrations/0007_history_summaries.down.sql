DROP FUNCTION refresh_history_codes, count_inserted_report, recount_amended_report, refresh_latest_failures CASCADE;
DROP TABLE history_codes, report_totals, latest_failures;
DROP VIEW history_code_sources, report_total_sources, latest_failure_sources;
DROP INDEX inspections_turbine_index;
