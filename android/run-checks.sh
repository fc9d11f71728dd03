#!/usr/bin/env bash
# Runs the shield-core tests, and ktlint over all Kotlin. Requires JDK 17, but no Android SDK.
set -euo pipefail
cd "$(dirname "$0")"

gradle_command="$(command -v gradle || echo ./gradlew)"
"$gradle_command" --project-dir shield-core --no-daemon --console=plain --continue cleanTest test lintKotlin
