-- The extensions stay, because they may have existed before this migration.
DROP FUNCTION refresh_history_entry, add_search_words CASCADE;
DROP TABLE search_words, history_entries, error_code_definitions;
DROP VIEW history_sources;
DROP FUNCTION build_tag_words, split_search_words;
