import {defineConfig} from '@playwright/test';
import shared from '../e2e/playwright.config';

// Most of the time goes on waiting for the app to give up.
export default defineConfig(shared, {workers: 6});
