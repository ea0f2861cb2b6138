/** Where "E-mail developer" writes to. The publisher sets this before a release. */
export const SUPPORT_ADDRESS = 'support@jewelry-inventory.example';
