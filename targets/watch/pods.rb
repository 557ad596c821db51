# Evaluated inside the watch target's block of ios/Podfile, so paths are relative to ios/.
platform :watchos, '10.0'

pod 'quickjs-ng', podspec: '../targets/podspecs/quickjs-ng.podspec', inhibit_warnings: true
pod 'ScriptEngine', path: '../targets/engine'
