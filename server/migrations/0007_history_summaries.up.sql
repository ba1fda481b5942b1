-- Summaries that answer a question about a whole fleet without reading its history. A view defines
-- each one, and triggers keep a table equal to it. The site's lock serialises their writes.

-- Error codes

-- A page of one code is an ordered index scan here. A GIN index would read every match to sort them.
CREATE VIEW history_code_sources AS
SELECT DISTINCT unnest(error_codes) COLLATE "C" AS code, site_id, occurred_at, id FROM history_entries;

CREATE TABLE history_codes AS SELECT * FROM history_code_sources;
ALTER TABLE history_codes ADD PRIMARY KEY (code, site_id, occurred_at, id);
CREATE INDEX history_codes_time_index ON history_codes (code, occurred_at, id) INCLUDE (site_id);

CREATE FUNCTION refresh_history_codes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM history_codes
        WHERE code = ANY(OLD.error_codes) AND (site_id, occurred_at, id) = (OLD.site_id, OLD.occurred_at, OLD.id);
    END IF;
    INSERT INTO history_codes
    SELECT DISTINCT unnest(NEW.error_codes), NEW.site_id, NEW.occurred_at, NEW.id;
    RETURN NULL;
END
$$;

-- Only tasks and submitted reports have codes, and neither is ever deleted.
CREATE TRIGGER add_history_codes AFTER INSERT ON history_entries
    FOR EACH ROW WHEN (NEW.error_codes <> '{}') EXECUTE FUNCTION refresh_history_codes();
CREATE TRIGGER replace_history_codes AFTER UPDATE ON history_entries
    FOR EACH ROW WHEN ((OLD.error_codes, OLD.occurred_at) <> (NEW.error_codes, NEW.occurred_at))
    EXECUTE FUNCTION refresh_history_codes();

-- Report totals

-- The columns have the names of those in history_entries, so one condition applies to both.
CREATE VIEW report_total_sources AS
SELECT type, site_id, turbine_id, error_codes, count(*)::integer AS entry_count,
       max(occurred_at) AS occurred_at
FROM history_entries
WHERE type = 'report'
GROUP BY type, site_id, turbine_id, error_codes;

CREATE TABLE report_totals WITH (fillfactor = 90) AS SELECT * FROM report_total_sources;
ALTER TABLE report_totals ADD PRIMARY KEY (turbine_id, error_codes);
CREATE INDEX report_totals_site_index ON report_totals (site_id);
CREATE INDEX report_totals_code_index ON report_totals USING gin (error_codes) WITH (fastupdate = off);

CREATE FUNCTION count_inserted_report() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO report_totals AS total
    VALUES (NEW.type, NEW.site_id, NEW.turbine_id, NEW.error_codes, 1, NEW.occurred_at)
    ON CONFLICT (turbine_id, error_codes) DO UPDATE
    SET entry_count = total.entry_count + 1, occurred_at = greatest(total.occurred_at, NEW.occurred_at);
    RETURN NULL;
END
$$;

CREATE FUNCTION recount_amended_report() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM report_totals WHERE turbine_id IN (OLD.turbine_id, NEW.turbine_id);
    INSERT INTO report_totals
    SELECT * FROM report_total_sources WHERE turbine_id IN (OLD.turbine_id, NEW.turbine_id);
    RETURN NULL;
END
$$;

CREATE TRIGGER count_inserted_report AFTER INSERT ON history_entries
    FOR EACH ROW WHEN (NEW.type = 'report') EXECUTE FUNCTION count_inserted_report();
CREATE TRIGGER recount_amended_report AFTER UPDATE ON history_entries
    FOR EACH ROW WHEN (NEW.type = 'report' AND
        (OLD.turbine_id, OLD.error_codes, OLD.occurred_at) <> (NEW.turbine_id, NEW.error_codes, NEW.occurred_at))
    EXECUTE FUNCTION recount_amended_report();

-- Latest failures

CREATE INDEX inspections_turbine_index ON inspections (turbine_id, started_at) WHERE status = 'submitted';

-- The failed checks that no later inspection of the turbine has answered again.
CREATE VIEW latest_failure_sources AS
SELECT inspection.turbine_id, failure.inspection_id, failure.item_key
FROM inspections inspection
JOIN checklist_templates template ON template.id = inspection.template_version_id
JOIN inspection_results failure ON failure.inspection_id = inspection.id AND failure.result = 'fail'
WHERE inspection.status = 'submitted' AND NOT EXISTS (
    SELECT FROM inspections later
    JOIN checklist_templates later_template ON later_template.id = later.template_version_id
    JOIN inspection_results later_result ON later_result.inspection_id = later.id
    WHERE later.turbine_id = inspection.turbine_id AND later.status = 'submitted'
        AND later.started_at > inspection.started_at AND later_template.template_id = template.template_id
        AND later_result.item_key = failure.item_key AND later_result.result IN ('pass', 'fail'));

CREATE TABLE latest_failures AS SELECT * FROM latest_failure_sources;
ALTER TABLE latest_failures ADD PRIMARY KEY (turbine_id, inspection_id, item_key);

CREATE FUNCTION refresh_latest_failures() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM latest_failures WHERE turbine_id = NEW.turbine_id;
    INSERT INTO latest_failures SELECT * FROM latest_failure_sources WHERE turbine_id = NEW.turbine_id;
    RETURN NULL;
END
$$;

-- A submitted inspection's results never change.
CREATE TRIGGER refresh_latest_failures AFTER INSERT ON history_entries
    FOR EACH ROW WHEN (NEW.type = 'inspection') EXECUTE FUNCTION refresh_latest_failures();
