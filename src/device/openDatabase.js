import { openAsync } from '@op-engineering/op-sqlite';

export const openDatabase = () => openAsync({ name: 'jewelry.sqlite' });
