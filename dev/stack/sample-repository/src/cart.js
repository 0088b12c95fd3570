export function computeTotalCents(items) {
    return items.reduce((totalCents, item) => totalCents + item.priceCents * item.quantity, 0);
}

export function formatPrice(cents) {
    return `$${(cents / 100).toFixed(2)}`;
}
