CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
--> statement-breakpoint
-- Generated columns need an IMMUTABLE function, and pg_restore runs with an empty search_path.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
RETURN translate(lower(public.unaccent('public.unaccent'::regdictionary, input)), '-,.''', '  ');
