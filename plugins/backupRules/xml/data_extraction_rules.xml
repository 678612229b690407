<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Device storage is included in phone-to-phone transfer only. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="file" path="mmkv" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="mmkv" />
    <include domain="file" path="device-storage" />
  </device-transfer>
</data-extraction-rules>
