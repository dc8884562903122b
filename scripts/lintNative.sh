#!/usr/bin/env bash
# Checks the syntax and style of every Swift and Kotlin file. Needs no platform SDK.
set -euo pipefail
cd "$(dirname "$0")/.."

git ls-files -z '*.swift' | xargs -0 -n 1 swiftc -parse
git ls-files -z '*.swift' | xargs -0 swift-format lint --strict
git ls-files -z '*.kt' '*.kts' | xargs -0 ktlint --relative
