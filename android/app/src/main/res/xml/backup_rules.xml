<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 cannot tell a transfer from a cloud backup, so they get neither. -->
<full-backup-content>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
</full-backup-content>
