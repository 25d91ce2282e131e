#!/usr/bin/env bash
# Restores one backup into the empty database at DATABASE_URL, and its photos into PHOTO_DIR.
set -euo pipefail

backup=${1:?Usage: restore.sh BACKUP_FOLDER}
: "${DATABASE_URL:?is not set}"

refuse() {
  echo "$1" >&2
  exit 1
}

[[ -f $backup/database.dump ]] || refuse "$backup holds no database.dump."
tables=$(psql -XAtc "SELECT count(*) FROM pg_tables WHERE schemaname = 'public'" --dbname="$DATABASE_URL")
[[ $tables == 0 ]] || refuse 'The database at DATABASE_URL is not empty. Restore into a new one.'

if [[ -f $backup/photos.tar ]]; then
  mkdir -p "${PHOTO_DIR:?is not set, and this backup holds photos}"
  tar -xf "$backup/photos.tar" -C "$PHOTO_DIR"
fi
pg_restore --single-transaction --no-owner --no-privileges --dbname="$DATABASE_URL" "$backup/database.dump"
psql -Xqc ANALYZE --dbname="$DATABASE_URL"
echo 'Restored.'
