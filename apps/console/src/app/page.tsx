'use client';

export { OverviewScreen as default } from '../screens/overview/overview-screen';
