<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and newer. A device transfer has no 25 MB quota, so it keeps the photos. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="images" />
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="sharedpref" path="SecureStore.xml" />
  </device-transfer>
</data-extraction-rules>
