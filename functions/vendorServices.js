/** The deployed functions and the operator commands share these adapters: see docs/vendors.md. */
export const vendorServices = {};
