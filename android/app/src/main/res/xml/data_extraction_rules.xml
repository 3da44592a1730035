<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- The library never goes to a cloud. -->
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- It does move along to the reader's next phone. -->
    <device-transfer>
        <include domain="root" path="." />
        <include domain="file" path="." />
    </device-transfer>
</data-extraction-rules>
