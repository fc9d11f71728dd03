#!/usr/bin/env bash
# Runs the checks that need only an open-source Swift 6 toolchain on the PATH.
set -euo pipefail
cd "$(dirname "$0")/.."

swift_files=()
while IFS= read -r swift_file; do
    swift_files+=("$swift_file")
done < <(find ios \( -name Pods -o -name build -o -name .build \) -prune -o -name '*.swift' -print)

swift format lint --strict --parallel "${swift_files[@]}"
# Files that import Apple's frameworks cannot be type-checked without Xcode, so only their syntax is checked.
swiftc -parse -swift-version 5 -parse-as-library "${swift_files[@]}"
swift test --package-path ios/ShieldCore -Xswiftc -warnings-as-errors -Xswiftc -strict-concurrency=complete
