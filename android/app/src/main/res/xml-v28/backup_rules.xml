<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the library moves from phone to phone, and never to a cloud. -->
<full-backup-content>
    <include domain="root" path="." requireFlags="deviceToDeviceTransfer" />
    <include domain="file" path="." requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
