title: شراب التوت الرمضاني
aliases: [فيمتو, شربت فيمتو, Ramadan Berry Cordial]
about: إبريق الإفطار الأحمر في الخليج، يُحضَّر عصرًا ويُترك ليبرد.
course: drink
labels: [ramadan]
serves: 6
minutes: {prep: 5, wait: 120}
picture: cold-drink purple
steps:
- do: نخلط شراب التوت بالماء وماء الورد وعصير الليمون.
  add: [fruit-cordial 250 ml, water 1.25 l, rose-water 1 tsp, lemon-juice 1 tbsp]
- do: نبرّده ساعتين ونقدمه مع الثلج.
  add: [ice 12]
  wait: 120
