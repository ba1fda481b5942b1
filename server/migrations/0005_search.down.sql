-- The extensions stay, because they may have existed before this migration.
DROP FUNCTION refresh_history_entry, reindex_turbine_history, add_search_words CASCADE;
DROP TABLE search_words, history_entries, error_code_definitions;
DROP VIEW history_sources;
DROP FUNCTION build_search_vector, split_search_words;
