from nearish.cities.reverse_lookup import build_spatial_index
from nearish.cities.search import build_search_index


def preload_city_indexes() -> None:
    """Build both indexes, which takes about 3 s, so that no request waits for them."""
    build_spatial_index()
    build_search_index()
