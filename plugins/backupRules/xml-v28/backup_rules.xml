<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11. Device storage is included in phone-to-phone transfer only. -->
<full-backup-content>
  <include domain="file" path="mmkv" />
  <include domain="file" path="device-storage" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
