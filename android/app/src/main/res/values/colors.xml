<resources>
    <color name="background">#F4F7F4</color>
    <color name="primary">#187A38</color>
    <color name="ic_launcher_background">#187A38</color>
</resources>
