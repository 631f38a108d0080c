title: لبنة بلدية
aliases: [لبنة, لبنة بالزيت, Labneh]
about: لبن مملح يُصفّى في كيس قماش، ولا تخلو منه مائدة فطور شامية.
course: breakfast
labels: [classic]
serves: 6
minutes: {prep: 10, wait: 1080}
picture: dip white
steps:
- do: نخلط الزبادي بالملح.
  add: [yogurt 1.5 kg or soy-yogurt (كامل الدسم), salt 1.5 tsp]
- do: نسكبه في مصفاة مبطنة بالشاش فوق وعاء، ونتركه في الثلاجة 18 ساعة.
  add: [cheesecloth 1]
  wait: 1080
  skill: [drain]
- do: نحرّكه حتى ينعم، ونفرده في صحن مع زيت الزيتون والنعناع المجفف.
  add: [olive-oil 3 tbsp, dried-mint 1 tsp optional]
