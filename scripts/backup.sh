#!/usr/bin/env bash
# Saves the database at DATABASE_URL, and the photos if PHOTO_DIR is set, in a new folder, and prints its path.
set -euo pipefail
umask 077

backups=${1:?Usage: backup.sh FOLDER}
: "${DATABASE_URL:?is not set}"
# A deleted account must be gone from everywhere within 30 days.
keep_days=27

name=odomark-$(date -u +%Y%m%dT%H%M%SZ)
mkdir -p "$backups"
partial=$(mktemp -d "$backups/$name.partial.XXXXXX")
trap 'rm -rf "$partial"' EXIT

# The database goes first: a photo's files are written before the photo is listed, so the copy misses none.
pg_dump --format=custom --file="$partial/database.dump" --exclude-schema=pgboss --dbname="$DATABASE_URL"
if [[ -n ${PHOTO_DIR:-} ]]; then
  # GNU tar exits with 1 when photos came or went while it read.
  tar -cf "$partial/photos.tar" -C "$PHOTO_DIR" . || [[ $? == 1 ]]
fi
mv -T "$partial" "$backups/$name"

find "$backups/" -mindepth 1 -maxdepth 1 -type d -name 'odomark-????????T??????Z*' -mtime +$keep_days \
  -exec rm -rf {} +
echo "$backups/$name"
