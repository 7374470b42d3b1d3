#!/usr/bin/env bash
# Fails if a generated file differs from what its source produces now.
set -euo pipefail
generated_paths=(server/openapi.json src/shared/api/generated src/shared/ui/icons/paths.gen.ts)
hash_files() { find "${generated_paths[@]}" -type f | sort | xargs cksum; }

previous_hashes=$(hash_files)
npm run --silent api:generate
npm run --silent icons:generate
if ! diff <(echo "$previous_hashes") <(hash_files); then
  echo 'The generated files above were stale and have been rewritten. Commit them.' >&2
  exit 1
fi
