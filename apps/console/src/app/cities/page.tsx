'use client';

export { CitiesScreen as default } from '../../screens/cities/cities-screen';
