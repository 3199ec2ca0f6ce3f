DROP TABLE catalog_cache;
