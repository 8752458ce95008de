'use client';

export { OrderScreen as default } from '../../../screens/orders/order-screen';
