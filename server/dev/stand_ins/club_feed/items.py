Item = dict[str, object]


def build_item(kind: str, item_id: str, data: dict[str, object]) -> Item:
    """Return an RPDE item. The stand-in never changes an item, so `modified` is constant."""
    return {"state": "updated", "kind": kind, "id": item_id, "modified": 1, "data": data}


def build_offers(price_shekels: float) -> list[dict[str, object]]:
    return [{"@type": "Offer", "price": price_shekels, "priceCurrency": "ILS"}]
