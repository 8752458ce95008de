'use client';

export { DriverScreen as default } from '../../../screens/drivers/driver-screen';
