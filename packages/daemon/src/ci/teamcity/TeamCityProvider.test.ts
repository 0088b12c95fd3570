import { FAILED_JOB, startCiProject } from '@sidedesk/harness/testCi';
import { expect, it } from 'vitest';

it('repeats only the custom parameters of a build', async () => {
    const project = await startCiProject('teamcity');
    const customProperty = { name: 'target', value: 'staging' };
    const property = [customProperty, { name: 'jdk', value: '21', inherited: true }];
    project.overrideFields(/builds\/id:\d+$/, { properties: { property } });
    const confirmRerun = await project.addPipeline([FAILED_JOB]).prepareRerun();

    await confirmRerun();

    expect(JSON.parse(project.listPosts()[0].body).properties).toEqual({ property: [customProperty] });
});

it('refuses a build of another configuration', async () => {
    const project = await startCiProject('teamcity');
    project.overrideFields(/builds\/id:\d+$/, { buildType: { id: 'Payroll_Deploy', name: 'Deploy' } });

    await expect(project.addPipeline([FAILED_JOB]).getDetail()).rejects.toMatchObject({ code: 'ci_not_found' });
});
