title: سلطة الحلوم
aliases: [سلطة حلوم, سلطة حلومي, سلطة الحلوم المشوي, سلطة جبنة حلوم بالجرجير, سلطة روكا وحلوم, Halloumi Salad]
about: حلوم محمّر دافئ فوق الجرجير والرمان. يُحمَّر في آخر لحظة لأنه يقسو إذا برد.
course: salad
serves: 4
minutes: {prep: 15, cook: 5}
picture: salad green
steps:
- do: نخفق زيت الزيتون مع دبس الرمان وعصير الليمون والسماق، ولا نملّح لأن الجبن مالح.
  add: [olive-oil 3 tbsp, pomegranate-molasses 1 tbsp, lemon-juice 1.5 tbsp, sumac 0.5 tsp]
  skill: [whisk]
- do: نغسل الجرجير والخس والنعناع ونجففها، ونفرشها في طبق واسع مع الطماطم والخيار.
  add: [arugula 1, lettuce 0.5 (مقطع), mint 0.25, cherry-tomato 200 g (أنصاف), cucumber 2 (شرائح)]
  skill: [chop]
- do: نقطع الحلوم شرائح بسمك 1 سم وننشّفها، ونحمّرها في الزيت على نار فوق المتوسطة دقيقتين لكل وجه.
  add: [halloumi 250 g, olive-oil 2 tsp]
  timer: 2
  skill: [pan-fry]
  cue: تظهر عليها بقع ذهبية ويلين داخلها.
- do: نقلّب الخضار بالتتبيلة ونرتّب فوقها الحلوم، وننثر حب الرمان والجوز ونقدمها فورًا.
  add: [pomegranate 0.5, walnut 30 g optional or pumpkin-seed]
  skill: [dress]
