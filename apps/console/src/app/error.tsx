'use client';

export { CrashScreen as default } from '../screens/crash-screen';
