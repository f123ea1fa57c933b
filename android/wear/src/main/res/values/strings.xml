<resources>
    <string name="app_name">Resuscribe</string>
    <string name="no_active_code">No active code</string>
    <string name="start_on_phone">Start a code on your phone.</string>
    <string name="sending">Sending %d…</string>
    <string name="phone_unreachable">Phone unreachable</string>
    <string name="phone_unreachable_queued">No phone · %d queued</string>
    <string name="code_elapsed">Code %s</string>
    <string name="cpr">CPR</string>
    <string name="paused">Paused</string>
    <string name="check_pulse">Check pulse</string>
    <string name="rosc">ROSC</string>
    <string name="no_epi_yet">No epi yet</string>
    <string name="since_epi">Since epi</string>
    <string name="epi_due">Epi due</string>
    <string name="epi">Epi</string>
    <string name="shock">Shock</string>
    <string name="pulse_check">Pulse Check</string>
    <string name="tapped">✓ %s</string>
    <string name="alert_channel">Code timers</string>
    <string name="check_pulse_body">2 minutes of compressions.</string>
    <string name="epi_due_body">Confirm the last dose first.</string>
</resources>
