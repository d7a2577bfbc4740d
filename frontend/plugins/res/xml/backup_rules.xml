<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Any include rule would exclude every file that it does not name. -->
<full-backup-content>
  <exclude domain="file" path="images" />
  <exclude domain="sharedpref" path="SecureStore.xml" />
</full-backup-content>
