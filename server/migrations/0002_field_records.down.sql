DROP TABLE day_log_entries, latest_readings, inspection_results, inspections, report_revisions,
    reports, task_events, tasks, checklist_templates, turbines, tombstones, idempotency_keys,
    change_checkpoints, site_counters;
DROP SEQUENCE inspection_reference_numbers, report_reference_numbers, task_reference_numbers;
