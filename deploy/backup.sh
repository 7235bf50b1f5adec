#!/bin/sh
# Writes the database and the uploads to a new directory under BACKUP_ROOT and prints its path.
# Reads DATABASE_URL and UPLOAD_DIRECTORY.
set -eu
umask 077

# Backups hold the data of deleted accounts, so they must expire.
RETENTION_DAYS=7

backup_root=${1:?usage: backup.sh BACKUP_ROOT}
output_directory=$backup_root/rawan-$(date -u +%Y%m%dT%H%M%SZ)
partial_directory=$output_directory.partial

mkdir "$partial_directory"
trap 'rm -rf "$partial_directory"' EXIT

# The database goes first: a photo's files are written before its row is committed.
pg_dump --format=custom --file="$partial_directory/database.dump" "$DATABASE_URL"
# tar exits with 1 when an upload changes a directory that it is reading. The archive is valid.
tar --create --file="$partial_directory/uploads.tar" --directory="$UPLOAD_DIRECTORY" . || [ $? -eq 1 ]
mv "$partial_directory" "$output_directory"

find "$backup_root" -mindepth 1 -maxdepth 1 -name 'rawan-*Z' -mtime "+$((RETENTION_DAYS - 1))" \
    -exec rm -r {} +
echo "$output_directory"
