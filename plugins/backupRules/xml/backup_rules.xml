<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8. Only account storage is included; files/device-storage is not. -->
<full-backup-content>
  <include domain="file" path="mmkv" />
</full-backup-content>
