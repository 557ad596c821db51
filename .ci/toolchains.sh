# shellcheck shell=bash
# Sourced by .ci/run, as root on Debian 12. Provides the compilers of `npm run check:native` and
# `npm run check:swift`: it exports QUICKJS_PREFIX and adds `swiftc` to PATH.

toolchain_cache="${XDG_CACHE_HOME:-$HOME/.cache}/dreamwick-toolchains"

install_quickjs() {
  micromamba create --yes --quiet --prefix "$1" --channel conda-forge quickjs=2025.09.13
}

# Debian 12 has no Swift 6, so the compiler runs in a Debian 13 root from the same mirror.
install_swift() {
  local root="$1/root" mirror
  mkdir -p "$1/bin"
  apt-get update -qq
  apt-get install -y -qq --no-install-recommends mmdebstrap bubblewrap
  mirror=$(apt-get indextargets --format '$(REPO_URI)' 'Label: Debian' | sed -n 1p)
  mmdebstrap --quiet --variant=essential --include=swiftlang,swiftlang-dev,libstdc++-14-dev \
    trixie "$root" "$mirror"

  # The wrapper shares the working directory and the temporary directory with that root, and links
  # statically so that its output also runs outside it.
  cat >"$1/bin/swiftc" <<WRAPPER
#!/bin/sh
exec bwrap --bind "$root" / --proc /proc --dev /dev \\
  --bind "\${TMPDIR:-/tmp}" "\${TMPDIR:-/tmp}" \\
  --bind "\$PWD" "\$PWD" \\
  --ro-bind "$QUICKJS_PREFIX" "$QUICKJS_PREFIX" \\
  /usr/bin/swiftc -static-stdlib -Xclang-linker -static "\$@"
WRAPPER
  chmod +x "$1/bin/swiftc"
}

# Calls `install_function` with `directory`, unless an earlier call completed.
ensure_installed() {
  local directory="$1" install_function="$2"
  if [ -f "$directory/.complete" ]; then return; fi
  rm -rf "$directory"
  "$install_function" "$directory"
  touch "$directory/.complete"
}

set -e
export QUICKJS_PREFIX="$toolchain_cache/quickjs"
ensure_installed "$QUICKJS_PREFIX" install_quickjs
ensure_installed "$toolchain_cache/swift" install_swift
export PATH="$toolchain_cache/swift/bin:$PATH"
