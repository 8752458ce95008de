'use client';

export { PayoutsScreen as default } from '../../screens/payouts/payouts-screen';
