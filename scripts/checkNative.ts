import { describe } from 'node:test';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkAppleProject } from './native/checkAppleProject';
import { checkBundles } from './native/checkBundles';
import { checkScriptEngine } from './native/checkScriptEngine';

describe('the release bundle', checkBundles);
describe('the generated Xcode project', checkAppleProject);
describe('the generated Android project', checkAndroidProject);
describe('the C shim', checkScriptEngine);
