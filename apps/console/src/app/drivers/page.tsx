'use client';

export { DriversScreen as default } from '../../screens/drivers/drivers-screen';
