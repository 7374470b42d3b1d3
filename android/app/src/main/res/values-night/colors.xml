<resources>
    <color name="background">#07140F</color>
    <color name="foreground">#BDF0D3</color>
</resources>
