'use client';

export { RatingsScreen as default } from '../../screens/ratings/ratings-screen';
