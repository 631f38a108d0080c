title: ساندويتش حلوم
aliases: [ساندويش حلومي, سندويشة حلوم, صامولي حلومي, Halloumi Sandwich]
about: حلوم محمّر مع الطماطم والجرجير في خبز دافئ.
course: breakfast
serves: 2
minutes: {prep: 7, cook: 6}
picture: sandwich golden
steps:
- do: نجفف شرائح الحلوم، ونحمّرها في زيت الزيتون على نار متوسطة دقيقتين لكل وجه.
  add: [halloumi 160 g (شرائح), olive-oil 2 tsp]
  timer: 2
  skill: [pan-fry]
  cue: تظهر عليها بقع ذهبية وتلين.
- do: نشق الخبز ونسخّن داخله في المقلاة نفسها دقيقة.
  add: [bread-roll 2 or gluten-free-bread 4]
  timer: 1
  cue: يتحمص قليلًا.
- do: نحشوه بالجرجير والطماطم والحلوم والنعناع، ونقطّر دبس الرمان ونأكله دافئًا.
  add: [arugula 20 g, tomato 1 (شرائح), mint 1 tbsp, pomegranate-molasses 2 tsp]
