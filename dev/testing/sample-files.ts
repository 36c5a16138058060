/** Small valid files that use most of the elements that the readers know. The fuzz tests mutate them. */
export const SAMPLE_TEXT_FILES = {
  gpx: `<gpx><wpt lat="1" lon="2"><name><![CDATA[a]]></name><desc>a &amp; b</desc><sym>Summit</sym></wpt><trk><trkseg>
    <trkpt lat="46.5" lon="8.3"><ele>10</ele><time>2024-05-01T10:00:00Z</time></trkpt></trkseg></trk></gpx>`,
  tcx: `<TrainingCenterDatabase><Course><Track><Trackpoint><Position><LatitudeDegrees>1</LatitudeDegrees>
    <LongitudeDegrees>2</LongitudeDegrees></Position></Trackpoint></Track></Course></TrainingCenterDatabase>`,
  kml: `<kml><Placemark><name>a</name><LineString><coordinates>8,46,10 9,47,20</coordinates></LineString>
    <Track><when>2024-05-01T10:00:00Z</when><coord>8 46 10</coord></Track>
    <description>a&lt;br>b</description><Point><coordinates>8,46</coordinates></Point></Placemark></kml>`,
  geojson:
    '{"type":"Feature","properties":{"name":"a"},"geometry":{"type":"LineString","coordinates":[[8,46,10],[9,47]]}}',
};
