CREATE TABLE "bible_books" (
	"import_id" uuid NOT NULL,
	"code" text NOT NULL,
	"verses" json NOT NULL,
	CONSTRAINT "bible_books_import_id_code_pk" PRIMARY KEY("import_id","code")
);
--> statement-breakpoint
CREATE TABLE "bible_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "liturgy_days" (
	"date" date PRIMARY KEY NOT NULL,
	"source_version" text NOT NULL,
	"bible_import_id" uuid,
	"content" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "bible_books" ADD CONSTRAINT "bible_books_import_id_bible_imports_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."bible_imports"("id") ON DELETE cascade ON UPDATE no action;