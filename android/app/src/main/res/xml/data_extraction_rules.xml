<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" no longer prevents a transfer to another device, where
     the keystore key that decrypts the tokens does not exist. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" />
        <exclude domain="file" />
        <exclude domain="database" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
