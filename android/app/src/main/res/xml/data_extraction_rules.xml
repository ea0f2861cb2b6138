<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <!-- Android's cloud backup stops at 25 MB, which a few photos fill. -->
    <cloud-backup>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
        <exclude domain="external" />
    </cloud-backup>
    <!-- Never the keychain's store: without its key, which stays behind, every read would fail. -->
    <device-transfer>
        <include domain="database" path="jewelry.sqlite" />
        <include domain="database" path="jewelry.sqlite-wal" />
        <include domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
