<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="background">#F3F6F8</color>
  <color name="accent">#0369A1</color>
</resources>
