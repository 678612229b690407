"""The records that sync. syncedCollections.test.ts compares them with the app's schemas."""
